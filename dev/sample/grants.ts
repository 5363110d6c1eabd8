import {TOTP} from 'otpauth';
import type {Cooperative} from './cooperative';
import {HELENA, MARTA, OTTO} from './people';
import {on, type Timeline} from './timeline';

const GRANTS = [
    {daysAgo: 202, holder: HELENA, grantee: OTTO, relation: 'family', functions: ['harvest_loads']},
    {daysAgo: 201, holder: OTTO, grantee: HELENA, relation: 'family', functions: ['harvest_loads']},
    {daysAgo: 200, holder: HELENA, grantee: MARTA, relation: 'delegate', functions: ['statement', 'fund_request']},
];

export function grants({member, context}: Cooperative, {at, day}: Timeline): void {
    for (const {daysAgo, holder, grantee, ...terms} of GRANTS) {
        at(on(day(-daysAgo), '19:30'), () => {
            const code = new TOTP({secret: holder.totpSecret}).generate({timestamp: context.clock()});
            return member(holder).put(`/grants/${grantee.registration}`, {...terms, code});
        });
    }
}
