import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PROVIDERS } from '@/app/account/accountTexts';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SPACING } from '@/constants/design';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ProviderId } from '@/types/account';

export function SignInButtons({ providerIds }: { providerIds: ProviderId[] }) {
  const { account } = useServices();
  const { runAction, isBusy, failureMessage } = useAction();
  const [selectedId, setSelectedId] = useState<ProviderId>();

  const signIn = (providerId: ProviderId) =>
    runAction(() => {
      setSelectedId(providerId);
      return account.signIn(providerId);
    });

  return (
    <View style={styles.buttons}>
      {providerIds.map((providerId) => (
        <Button
          key={providerId}
          label={`Sign in with ${PROVIDERS[providerId].name}`}
          icon={PROVIDERS[providerId].icon}
          variant="monochrome"
          isBusy={isBusy && providerId === selectedId}
          isDisabled={isBusy}
          onPress={() => signIn(providerId)}
        />
      ))}
      <ErrorText message={failureMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
