export { DocumentFormScreen as default } from '@/components/documents/DocumentFormScreen';
