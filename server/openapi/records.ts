import {calendarEventSchema} from '../../domain/calendar';
import {externalLinkSchema} from '../../domain/externalLinks';
import {fuelRequestSchema} from '../../domain/fuelRequests';
import {fundPurposeSchema, fundRequestSchema} from '../../domain/fundRequests';
import {programSchema} from '../../domain/program';
import {pickupSchema} from '../../domain/seedPickups';
import {challengeSchema, enrolmentSchema, tokensSchema} from '../../domain/signIn';
import {supportChannelSchema} from '../../domain/supportChannels';
import {surplusReportSchema} from '../../domain/surplus';
import {transferSchema} from '../../domain/transfers';
import {slotSchema, unitPlaceSchema} from '../../domain/units';
import {updateRequestSchema} from '../../domain/updateRequests';
import {queuedFuelRequestSchema} from '../features/fuelRequests/rows';
import {queuedFundRequestSchema} from '../features/fundRequests/rows';
import {staffArticleSchema} from '../features/news/schemas';
import {queuedMemberSchema} from '../features/queues/queues';
import {staffPickupSchema} from '../features/seedPickups/schemas';
import {staffSlotSchema} from '../features/slots/schemas';
import {queuedTransferSchema} from '../features/transfers/schemas';
import {queuedUpdateRequestSchema} from '../features/updateRequests/rows';

/** What several replies share is written once, under these names. Any other schema is written where it is used. */
export const RECORDS = {
    CalendarEvent: calendarEventSchema,
    Challenge: challengeSchema,
    Enrolment: enrolmentSchema,
    ExternalLink: externalLinkSchema,
    FuelRequest: fuelRequestSchema,
    FundPurpose: fundPurposeSchema,
    FundRequest: fundRequestSchema,
    Pickup: pickupSchema,
    Program: programSchema,
    QueuedFuelRequest: queuedFuelRequestSchema,
    QueuedFundRequest: queuedFundRequestSchema,
    QueuedMember: queuedMemberSchema,
    QueuedTransfer: queuedTransferSchema,
    QueuedUpdateRequest: queuedUpdateRequestSchema,
    Slot: slotSchema,
    StaffArticle: staffArticleSchema,
    StaffPickup: staffPickupSchema,
    StaffSlot: staffSlotSchema,
    SupportChannel: supportChannelSchema,
    SurplusReport: surplusReportSchema,
    Tokens: tokensSchema,
    Transfer: transferSchema,
    UnitPlace: unitPlaceSchema,
    UpdateRequest: updateRequestSchema,
};
