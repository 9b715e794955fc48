import { QUOTE_CATEGORIES } from '@headland/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectFavourites, setFavourite } from 'Data/User/Favourites';
import {
    Card,
    Chip,
    Empty,
    IconButton,
    List,
    NoMatch,
    Page,
    Quotation,
    SearchField,
    Sideways
} from 'Interface/Components';
import { Row } from 'Interface/Primitives';
import { ContentMissing } from 'Interface/Widgets';
import { useQuotes } from './back';
import styles from './style';

const QuoteCard = memo(function QuoteCard({ quote }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const favourite = useSelector((state) => Boolean(selectFavourites(state)[quote.id]));
    return (
        <Card testID='quote'>
            <Row gap={0}>
                <Quotation plain quote={quote} />
                <IconButton
                    icon={favourite ? 'heart' : 'heart-outline'}
                    tone='muted'
                    label={t('quotes.favourite', { source: quote.source })}
                    checked={favourite}
                    onPress={() => dispatch(setFavourite(quote.id, !favourite))}
                    style={styles.heart}
                />
            </Row>
        </Card>
    );
});

const renderRow = ({ item }) => <QuoteCard quote={item} />;

export function Quotes() {
    const { t } = useTranslation();
    const { hasContent, quotes, category, setCategory, onlyFavourites, setOnlyFavourites, query, setQuery } =
        useQuotes();

    const header = (
        <>
            <SearchField label={t('quotes.search')} value={query} onChangeText={setQuery} />
            <Sideways>
                <Chip
                    icon={onlyFavourites ? 'heart' : 'heart-outline'}
                    checked={onlyFavourites}
                    onPress={() => setOnlyFavourites(!onlyFavourites)}
                >
                    {t('quotes.favourites')}
                </Chip>
                {QUOTE_CATEGORIES.map((one) => (
                    <Chip
                        key={one}
                        checked={one === category}
                        onPress={() => setCategory(one === category ? null : one)}
                    >
                        {t(`quotes.category.${one}`)}
                    </Chip>
                ))}
            </Sideways>
        </>
    );
    const empty =
        query || category ? (
            <NoMatch />
        ) : (
            <Empty icon='heart-outline' title={t('quotes.noFavourites')} body={t('quotes.howToFavourite')} />
        );

    return (
        <Page title={t('tabs.Quotes')}>
            {hasContent ? (
                <List data={quotes} renderItem={renderRow} initialNumToRender={5} header={header} empty={empty} />
            ) : (
                <ContentMissing kind='quotes' />
            )}
        </Page>
    );
}
