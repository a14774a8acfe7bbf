export { LanguageScreen as default } from '../features/system/language-screen';
