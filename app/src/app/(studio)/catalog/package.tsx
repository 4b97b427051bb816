export { PackageScreen as default } from '@/components/catalog/PackageScreen';
