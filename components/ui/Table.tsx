import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

/** Beyond this scale a number would break across lines. */
const MAX_FONT_SCALE = 1.4;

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
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map(({ title }, columnIndex) => (
          <View
            key={title}
            role="columnheader"
            style={getCellStyle(columnIndex)}
          >
            <AppText
              variant="label"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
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
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  bodyRow: { borderTopWidth: 1 },
});
