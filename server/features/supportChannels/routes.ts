import {listOf} from '../../../domain/lists';
import {supportChannelSchema} from '../../../domain/supportChannels';
import type {Context} from '../../context';
import {publicRoute, type Route} from '../../http/route';
import {supportChannelQueries} from './queries';

export function supportChannelRoutes(context: Context): Route[] {
    const channels = supportChannelQueries(context);

    return [
        publicRoute({
            method: 'get',
            path: '/support-channels',
            summary: 'How to reach the cooperative, also for a member who cannot sign in',
            reply: listOf(supportChannelSchema),
            handle: () => ({items: channels.list()}),
        }),
    ];
}
