export { Scanner as default } from '@/components/scanner/Scanner';
