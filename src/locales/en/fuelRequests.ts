import {FUEL_NAMES} from '../../../domain/fuelRequests';

const IF_NOT_RIGHT = 'If this is not what you received, talk to the cooperative.';

export const fuelRequests = {
    title: 'Fuel request',
    hint: 'Delivery to the farm or pickup',
    keywords: 'diesel s10 s500 gasoline petrol gas oil litres liters tank refuel order',
    formTitle: 'Request fuel',
    none: {title: 'No fuel requests yet', hint: 'Ask for diesel or gasoline, and follow the request here.'},
    noFarms: {
        title: 'You have no farm on file',
        hint: 'Fuel is requested for a farm. Ask the cooperative to add yours.',
    },
    whichFuel: 'Which fuel?',
    fuels: FUEL_NAMES.en,
    litres: 'Litres',
    overLimit: (limit: string): string => `Ask for ${limit} at most`,
    whichMode: 'Delivery or pickup?',
    mode: 'Method',
    modes: {delivery: 'Delivery', pickup: 'Pickup'},
    farm: 'Farm',
    farmHints: {
        delivery: 'The cooperative brings the fuel to this farm',
        pickup: 'You collect the fuel at the cooperative, for this farm',
    },
    farmProblems: {required: 'Choose a farm', unknownFarm: 'That farm is not on your file. Choose another.'},
    statuses: {
        submitted: {label: 'Submitted', outlook: 'We will let you know when the cooperative schedules it.'},
        scheduled: {label: 'Scheduled', outlook: 'To change or cancel it, talk to the cooperative.'},
        delivered: {label: 'Delivered', outlook: IF_NOT_RIGHT},
        collected: {label: 'Collected', outlook: IF_NOT_RIGHT},
        cancelled: {label: 'Cancelled', outlook: 'If you still need the fuel, send a new request.'},
    },
};
