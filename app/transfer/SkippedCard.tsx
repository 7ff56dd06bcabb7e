import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TitledCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/lib/text/quantities';
import type { SkippedGroup, SkipReason } from '@/types/files';

const COLLAPSED_FILE_COUNT = 2;

const HEADERS: Partial<Record<SkipReason, [title: string, IconName]>> = {
  otherSport: ['Other sports', 'run'],
  noPositions: ['No GPS', 'map-marker-off-outline'],
  noTimestamps: ['No times', 'clock-alert-outline'],
  plannedRoute: ['Planned routes', 'map-marker-path'],
  partialOverlap: ['Partly there', 'content-copy'],
  notActivity: ['No activities', 'file-question-outline'],
  unsupportedFormat: ['Not ride files', 'file-question-outline'],
  corruptArchive: ['Damaged ZIP', 'file-alert-outline'],
  corruptGzip: ['Damaged gzip', 'file-alert-outline'],
  malformedXml: ['Damaged files', 'file-alert-outline'],
  unsupportedArchive: ['Unzip first', 'folder-zip-outline'],
  tooLarge: ['Too large', 'file-alert-outline'],
  tooLong: ['Too long', 'clock-alert-outline'],
};

export function SkippedCard({
  group: { reason, fileCount, files },
}: {
  group: SkippedGroup;
}) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const [title, icon] = HEADERS[reason] ?? ['Unreadable', 'file-alert-outline'];
  const visibleFiles = isExpanded
    ? files
    : files.slice(0, COLLAPSED_FILE_COUNT);
  return (
    <TitledCard
      title={title}
      icon={icon}
      color={colors.warning}
      accessory={
        <AppText color="textMuted">{formatCount(fileCount, 'file')}</AppText>
      }
    >
      {visibleFiles.map(({ name, message }, index) => (
        <View key={index}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" color="textMuted">
            {message}
          </AppText>
        </View>
      ))}
      {visibleFiles.length < files.length && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && fileCount > files.length && (
        <AppText color="textMuted">
          And {formatCount(fileCount - files.length, 'more file')}.
        </AppText>
      )}
    </TitledCard>
  );
}
