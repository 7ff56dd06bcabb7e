import { useState } from 'react';

import { RideList } from '@/app/log/RideList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenFrame } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { MAX_NAME_LENGTH } from '@/lib/contracts/inputs';
import type { StackScreenProps } from '@/types/navigation';

export function RideSearchScreen({
  navigation,
}: StackScreenProps<'RideSearch'>) {
  const [text, setText] = useState('');
  return (
    <ScreenFrame title="Search" onBack={navigation.goBack}>
      <RideList
        filter={{ searchText: text.trim() }}
        emptyState={
          <EmptyState
            icon="magnify"
            title="No ride has that name"
            message="Try fewer words, or part of one."
          />
        }
      >
        <Card>
          <TextField
            label="Ride name"
            value={text}
            onChangeText={setText}
            maxLength={MAX_NAME_LENGTH}
            inputMode="search"
            enterKeyHint="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
            autoFocus
          />
        </Card>
      </RideList>
    </ScreenFrame>
  );
}
