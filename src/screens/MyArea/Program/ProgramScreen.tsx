import type {ReactElement} from 'react';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {useTexts} from '../../../hooks/useTexts';
import {useProgramQuery} from '../../../store/endpoints/program';
import {ProgramArticle} from './ProgramArticle';

export function ProgramScreen(): ReactElement {
    const texts = useTexts().program;
    const page = useProgramQuery();

    return (
        <QueryPage query={page}>
            {program =>
                program ? (
                    <ProgramArticle program={program} />
                ) : (
                    <Placeholder icon="hand-heart-outline" {...texts.none} />
                )
            }
        </QueryPage>
    );
}
