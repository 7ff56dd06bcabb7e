import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { MAX_FONT_SCALE, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

interface TableProps {
  label: string;
  /** The first column is aligned to the start, and the others, which hold numbers, to the end. */
  columns: { title: string; flex: number }[];
  rows: ReactNode[][];
}

export function Table({ label, columns, rows }: TableProps) {
  const { colors } = useTheme();
  const getCellStyle = (columnIndex: number) =>
    ({
      flex: columns[columnIndex].flex,
      alignItems: columnIndex === 0 ? 'stretch' : 'flex-end',
    }) as const;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE.column}>
      <View role="table" aria-label={label}>
        <View role="row" style={styles.row}>
          {columns.map(({ title }, columnIndex) => (
            <View
              key={title}
              role="columnheader"
              style={getCellStyle(columnIndex)}
            >
              <AppText variant="label" color="textMuted">
                {title}
              </AppText>
            </View>
          ))}
        </View>
        {rows.map((cells, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="row"
            style={[styles.row, styles.bodyRow, { borderColor: colors.border }]}
          >
            {cells.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                role="cell"
                style={getCellStyle(columnIndex)}
              >
                {typeof cell === 'string' ? (
                  <AppText
                    variant="strong"
                    style={columnIndex > 0 && styles.number}
                  >
                    {cell}
                  </AppText>
                ) : (
                  cell
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  number: { textAlign: 'right' },
  bodyRow: { borderTopWidth: 1 },
});
