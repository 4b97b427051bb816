import type { Logo } from '@pbm/shared/rules/logoOf';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { View } from '@/platform/primitives';
import { RADIUS, SPACE } from '@/theme/tokens';
import { FieldFrame } from '../forms/FieldFrame';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { LARGEST_PICTURE_MB, pickLogo } from './pickLogo';

/** Picks the form's `logo`. A picture that is refused leaves the one before it. */
export function LogoField(): ReactNode {
  const {
    field: { value: logo, onChange },
  } = useController<{ logo: Logo | null }, 'logo'>({ name: 'logo' });
  const [problem, setProblem] = useState<string>();
  const [isBusy, setBusy] = useState(false);
  const { colors } = useTheme();

  function choose(): void {
    setProblem(undefined);
    setBusy(true);
    pickLogo()
      .then((picked) => picked && onChange(picked))
      .catch((error: Error) => setProblem(error.message))
      .finally(() => setBusy(false));
  }

  return (
    <FieldFrame
      label="Logo"
      hint={`A PNG or JPEG of up to ${LARGEST_PICTURE_MB} MB.`}
      error={problem}
    >
      <Row wrap>
        {logo && (
          <View style={[styles.paper, { borderColor: colors.hairline }]}>
            <Image
              accessible
              aria-label="Your logo"
              source={{ uri: logo.image }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
        )}
        <Button
          label={logo ? 'Change logo' : 'Choose logo'}
          icon="image-outline"
          kind="secondary"
          busy={isBusy}
          onPress={choose}
        />
        {logo && (
          <IconButton
            icon="trash-outline"
            label="Remove logo"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
  logo: { width: 104, height: 48 },
});
