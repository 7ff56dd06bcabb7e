import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LogProgressNotice } from '@/app/log/LogProgressNotice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/design';

interface LogTabsProps {
  label: string;
  tabs: Record<string, { label: string; content: ReactElement }>;
}

/** Sub-tabs and the log's progress, fixed above the scrolling content of the selected tab. */
export function LogTabs({ label, tabs }: LogTabsProps) {
  const [tabKey, setTabKey] = useState(Object.keys(tabs)[0]);
  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label={label}
          surface="screen"
          options={tabs}
          selectedValue={tabKey}
          onSelect={setTabKey}
        />
        <LogProgressNotice />
      </View>
      <Fragment key={tabKey}>{tabs[tabKey].content}</Fragment>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
