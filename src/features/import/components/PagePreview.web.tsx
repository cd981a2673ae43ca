export { Preview as PagePreview } from './Preview';
