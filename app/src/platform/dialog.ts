import { Alert } from 'react-native';

export interface Dialog {
  title: string;
  message?: string;
  /** At most two: Android shows three buttons, and one cancels. */
  choices: { label: string; destructive?: boolean }[];
  cancel?: string;
}

/** Resolves to the index of the choice, or null when cancelled. */
export type Ask = (dialog: Dialog) => Promise<number | null>;

const ask: Ask = ({ title, message, choices, cancel = 'Cancel' }) =>
  new Promise((resolve) => {
    const dismiss = (): void => resolve(null);
    Alert.alert(
      title,
      message,
      [
        { text: cancel, style: 'cancel', onPress: dismiss },
        ...choices.map(({ label, destructive }, index) => ({
          text: label,
          style: destructive ? ('destructive' as const) : undefined,
          onPress: () => resolve(index),
        })),
      ],
      { cancelable: true, onDismiss: dismiss },
    );
  });

export const useDialog = (): Ask => ask;
