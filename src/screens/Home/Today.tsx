import type {ReactElement} from 'react';
import {RowGroup} from '../../components/RowGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {useTexts} from '../../hooks/useTexts';
import {useNextCommitmentQuery} from '../../store/endpoints/commitments';
import {NextCommitmentRow} from '../Financial/Commitments/NextCommitmentRow';
import {LoadsUnderWayRow} from '../Operational/Reception/LoadsUnderWayRow';
import {useLoadsUnderWay} from '../Operational/Reception/useLoadsUnderWay';

/** What needs the member's eye today, if anything does. */
export function Today(): ReactElement | null {
    const texts = useTexts().home;
    const loads = useLoadsUnderWay();
    const commitment = useNextCommitmentQuery().currentData?.commitment;
    if (!loads && !commitment) {
        return null;
    }

    return (
        <>
            <SectionTitle title={texts.today} />
            <RowGroup>
                {loads && <LoadsUnderWayRow loads={loads} />}
                {commitment && <NextCommitmentRow commitment={commitment} />}
            </RowGroup>
        </>
    );
}
