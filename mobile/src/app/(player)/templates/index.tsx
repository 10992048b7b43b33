export { TemplateList as default } from '@/components/templates/TemplateList';
