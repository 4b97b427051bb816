export { UploadScreen as default } from '@/components/albums/UploadScreen';
