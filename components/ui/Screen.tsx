import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MAX_FONT_SCALE, SPACING, TAB_BAR_HEIGHT } from '@/constants/design';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps {
  title: string;
  onBack?: () => void;
  /** Shown before and after the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls that stay in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The padding of a screen's scrolling content, which keeps its last row clear of the tab bar and the home bar. */
export function useScreenPadding() {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom =
    useBottomInset() + SPACING.md + (hasTabBar ? TAB_BAR_HEIGHT : 0);
  return { paddingHorizontal: SPACING.lg, paddingBottom };
}

export function useScreenContentStyle() {
  return [styles.content, useScreenPadding()];
}

/** Background, header and footer, for a screen that brings its own list. */
export function ScreenFrame({
  title,
  onBack,
  leading,
  trailing,
  footer,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        { backgroundColor: colors.screen, paddingTop: top },
      ]}
    >
      <View style={styles.header}>
        {onBack && (
          <Button
            label="Back"
            icon="chevron-left"
            isLabelHidden
            variant="onScreen"
            onPress={onBack}
          />
        )}
        {leading}
        <AppText
          variant="title"
          color="onScreen"
          role="heading"
          numberOfLines={1}
          allowFontScaling={false}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
          {trailing}
        </MaxFontScaleContext>
      </View>
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
            {footer}
          </MaxFontScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...frameProps }: ScreenProps) {
  const contentStyle = useScreenContentStyle();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={
          frameProps.footer ? styles.content : contentStyle
        }
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
