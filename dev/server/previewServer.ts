import express, {type Express} from 'express';
import type {Language} from '../../domain/languages';
import {type FaultSwitches, faultSwitches} from '../../test/fakeServer/faults';
import type {SampleCooperative} from '../sample/sampleCooperative';
import {panelRoutes} from './panelRoutes';

export interface PreviewServer {
    /** Has the real server under /api and the panel's controls under /dev. The caller adds the pages. */
    app: Express;
    cooperative: SampleCooperative;
    faults: FaultSwitches;
    /** Makes a new sample cooperative, whose own data is in that language. */
    startOver(language: Language): Promise<void>;
}

export async function previewServer(
    newCooperative: (language: Language) => Promise<SampleCooperative>,
): Promise<PreviewServer> {
    const preview: PreviewServer = {
        app: express(),
        cooperative: await newCooperative('en'),
        faults: faultSwitches(),
        async startOver(language) {
            preview.cooperative = await newCooperative(language);
        },
    };

    preview.app.use('/api', preview.faults.middleware, (request, response) => {
        preview.cooperative.server(request, response);
    });
    preview.app.use('/dev', panelRoutes(preview));
    return preview;
}
