import {z} from 'zod';
import {referenceSchema} from '../../domain/requests';

/** The path of a record that goes by its id. */
export const idParamsSchema = z.object({id: referenceSchema});
