import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {QueryPage} from '../../../components/queries/QueryPage';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useArticleQuery} from '../../../store/endpoints/market';

const EMPTY_LINE = /\n\s*\n/;

export function ArticleScreen({id}: {id: string}): ReactElement {
    const formats = useFormats();
    const article = useArticleQuery(id);

    return (
        <QueryPage query={article}>
            {({title, publishedAt, body}) => (
                <Card>
                    <Caption>{formats.dateAndTime(DateTime.fromISO(publishedAt))}</Caption>
                    <Text variant="headline" role="heading">
                        {title}
                    </Text>
                    {body.split(EMPTY_LINE).map((paragraph, index) => (
                        <Text key={index} selectable style={styles.paragraph}>
                            {paragraph.trim()}
                        </Text>
                    ))}
                </Card>
            )}
        </QueryPage>
    );
}

const styles = StyleSheet.create({paragraph: {marginTop: 4, fontSize: 17, lineHeight: 26}});
