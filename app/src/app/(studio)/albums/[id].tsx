export { AlbumScreen as default } from '@/components/albums/AlbumScreen';
