export type ToastMessage = {
  text: string;
  tone: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
};
