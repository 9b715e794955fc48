import { createSearch } from 'Utils/Search';
import { kindSelectors } from './Content';

export const [selectQuotes, selectQuote] = kindSelectors('quotes');

export const searchQuotes = createSearch(({ text, author, source, keywords }) => [text, author, source, ...keywords]);
