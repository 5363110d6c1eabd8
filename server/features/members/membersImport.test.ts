import {newCooperative} from '../../../test/server/cooperative';
import {importFile} from '../../../test/server/imports';

const HELENA = {registration: '1001', tax_id_type: 'individual', tax_id: '529.982.247-25', name: 'Helena Kruger'};

test('a file adds its members', async () => {
    const cooperative = newCooperative();

    const reply = await importFile(cooperative, 'members', [HELENA]);

    expect(reply.body).toEqual({rows: 1, changed: 1});
});
