import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACE } from '@/theme/tokens';
import mark from '../../../assets/mark.png';
import { Column, layout } from '../ui/layout';
import { ThemedText } from '../ui/ThemedText';

/** The gradient screen around the steps that come before the studio opens. */
export function WelcomeFrame({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.panel, colors.panelDeep]}
      style={layout.fill}
    >
      <SafeAreaView style={layout.fill}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.page}
          >
            <Image source={mark} accessibilityLabel="" style={styles.mark} />
            <ThemedText variant="title" color="onPanel" style={styles.name}>
              Photographer Business Manager
            </ThemedText>
            <Column style={[styles.card, { backgroundColor: colors.ground }]}>
              <ThemedText role="heading" variant="heading">
                {title}
              </ThemedText>
              {children}
            </Column>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  mark: { width: 80, height: 80 },
  name: { textAlign: 'center', marginBottom: SPACE.sm },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: SPACE.lg,
    borderRadius: RADIUS.panel,
  },
});
