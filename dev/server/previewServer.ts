import express, {type Express} from 'express';
import {sampleCooperative} from '../sample/sampleCooperative';

export async function previewServer(): Promise<{app: Express}> {
    const cooperative = await sampleCooperative(Date.now);
    const app = express();
    app.use('/api', cooperative.server);
    app.get('/dev/cooperative-id', (_request, response) => response.send(cooperative.id));
    return {app};
}
