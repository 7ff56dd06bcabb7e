import Constants from 'expo-constants';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row, RowGroup } from '@/components/ui/RowGroup';
import { PRIVACY_PATH } from '@/constants/site';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function AboutGroup() {
  const { backend } = useServices();
  const { runAction, failureMessage } = useAction();
  const privacyUrl = backend && new URL(PRIVACY_PATH, backend.siteUrl).href;
  return (
    <>
      {privacyUrl && (
        <RowGroup
          title="About"
          footnote={
            failureMessage
              ? `No browser opened. The privacy policy is at ${privacyUrl}`
              : undefined
          }
        >
          <Row
            icon="shield-lock-outline"
            label="Privacy policy"
            onPress={() => runAction(() => Linking.openURL(privacyUrl))}
          />
        </RowGroup>
      )}
      <AppText variant="small" color="onScreenMuted" style={styles.version}>
        Wheelwake {Constants.expoConfig?.version}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
