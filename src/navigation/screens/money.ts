import {CommitmentsScreen} from '../../screens/Financial/Commitments/CommitmentsScreen';
import {ReservationsScreen} from '../../screens/Financial/Reservations/ReservationsScreen';
import {StatementScreen} from '../../screens/Financial/Statement/StatementScreen';
import {NewTransferScreen} from '../../screens/Financial/Transfers/NewTransferScreen';
import {ReceiptScreen} from '../../screens/Financial/Transfers/ReceiptScreen';
import {TransfersScreen} from '../../screens/Financial/Transfers/TransfersScreen';
import {TransferSummaryScreen} from '../../screens/Financial/Transfers/TransferSummaryScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const moneyScreens = {
    'Financial/Statement': {component: StatementScreen, title: texts => texts.statement.title},
    'Financial/Commitments': {component: CommitmentsScreen, title: texts => texts.commitments.title},
    'Financial/Transfers': {component: TransfersScreen, title: texts => texts.transfers.title},
    'Financial/Transfers/Form': {component: NewTransferScreen, title: texts => texts.newTransfer.title},
    'Financial/Transfers/Summary': {component: TransferSummaryScreen, title: texts => texts.newTransfer.title},
    'Financial/Transfers/Receipt': {component: ReceiptScreen, title: texts => texts.receipt.title},
    'Financial/Reservations': {component: ReservationsScreen, title: texts => texts.reservations.title},
} satisfies Record<string, ScreenDefinition>;
