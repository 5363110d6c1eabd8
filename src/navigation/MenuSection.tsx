import type {ReactElement} from 'react';
import type {RowProps} from '../components/Row';
import {RowGroup} from '../components/RowGroup';
import {SectionTitle} from '../components/SectionTitle';
import {CATALOG, type Section} from './catalog';
import {FunctionRow} from './FunctionRow';

interface MenuSectionProps {
    section: Section;
    title?: string;
    /** What some rows have to say right now, by their function's link. */
    news?: Record<string, Pick<RowProps, 'subtitle' | 'trailing'> | undefined>;
}

export function MenuSection({section, title, news}: MenuSectionProps): ReactElement {
    return (
        <>
            {title && <SectionTitle title={title} />}
            <RowGroup>
                {CATALOG.filter(appFunction => appFunction.section === section).map(appFunction => (
                    <FunctionRow key={appFunction.link} appFunction={appFunction} {...news?.[appFunction.link]} />
                ))}
            </RowGroup>
        </>
    );
}
