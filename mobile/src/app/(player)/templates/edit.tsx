export { TemplateEditor as default } from '@/components/templates/TemplateEditor';
