import type {Commitment} from '../../../../domain/commitments';
import {useNextCommitmentQuery} from '../../../store/endpoints/commitments';

/** The unpaid commitment that is due first, once it is known and if there is one. */
export function useNextCommitment(): Commitment | undefined {
    const query = useNextCommitmentQuery();
    return query.currentData?.commitment ?? undefined;
}
