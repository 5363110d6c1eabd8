import type {ReactElement, ReactNode} from 'react';
import {FactRow} from '../../components/FactRow';
import {RecordHeader} from '../../components/RecordHeader';
import {RowGroup} from '../../components/RowGroup';
import type {Outline, Standing} from './outline';

interface OutlineViewProps extends Outline {
    status?: Standing;
    /** What matters more than the facts, and so stands above them. */
    children?: ReactNode;
}

export function OutlineView({facts, children, ...header}: OutlineViewProps): ReactElement {
    return (
        <>
            <RecordHeader {...header} tone={header.status?.tone} />
            {children}
            <RowGroup>
                {facts.map(fact => (
                    <FactRow key={fact.label} {...fact} />
                ))}
            </RowGroup>
        </>
    );
}
