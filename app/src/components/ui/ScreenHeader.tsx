import { useNavigation } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

interface Props {
  title: string;
  /** `IconButton`s for the header's right side. */
  children?: ReactNode;
}

/** Sets the native header of the screen that it is in. */
export function ScreenHeader({ title, children }: Props): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const actions = <View style={layout.row}>{children}</View>;
    navigation.setOptions({
      title,
      headerRight: children ? () => actions : undefined,
    });
  }, [navigation, title, children]);
  return null;
}
