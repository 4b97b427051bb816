export { BooksScreen as default } from '@/components/books/BooksScreen';
