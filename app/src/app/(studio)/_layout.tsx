export { StudioLayout as default } from '@/components/shell/StudioLayout';

// A record opened by its address still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
