import type {TransferStatus} from '../../../../domain/transfers';
import type {Tone} from '../../../styles/theme';

export const TRANSFER_TONES: Record<TransferStatus, Tone> = {pending: 'warning', done: 'primary', rejected: 'error'};
