export { CorrectionScreen as default } from '@/components/sync/CorrectionScreen';
