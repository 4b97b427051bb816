import type { Person } from '@pbm/shared/rules/people/findDuplicates';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { View } from '@/platform/primitives';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { callLink, mailLink } from './contactLinks';

interface Props {
  person: Person;
  /** Among several people, each button says whom it reaches. */
  named?: boolean;
}

export function ReachButtons({ person, named }: Props): ReactNode {
  const { name, phone, email } = person;
  const attempt = useAttempt();
  return (
    <View style={layout.row}>
      {phone && (
        <IconButton
          icon="call-outline"
          label={named ? `Call ${name}` : 'Call'}
          onPress={() => attempt(() => openURL(callLink(phone)))}
        />
      )}
      {email && (
        <IconButton
          icon="mail-outline"
          label={named ? `Send e-mail to ${name}` : 'Send e-mail'}
          onPress={() => attempt(() => openURL(mailLink(email)))}
        />
      )}
    </View>
  );
}
