import type {ReactElement} from 'react';
import {
    FUEL_MODES,
    FUEL_TYPES,
    MAX_LITRES,
    type NewFuelRequest,
    type TypedFuelRequest,
    typedFuelRequestSchema,
} from '../../../../domain/fuelRequests';
import type {Farm} from '../../../../domain/members';
import {FormField} from '../../../components/forms/FormField';
import {SelectField} from '../../../components/forms/SelectField';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {SectionTitle} from '../../../components/SectionTitle';
import {Segmented} from '../../../components/Segmented';
import {useField} from '../../../hooks/useField';
import {useFormats} from '../../../hooks/useFormats';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useRequestFuelMutation} from '../../../store/endpoints/fuelRequests';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {useSupportAction} from '../../MyArea/Support/useSupportAction';
import {RequestForm} from '../../Requests/RequestForm';
import {useFuelOutlines} from './useFuelOutlines';

export function FuelFormScreen(): ReactElement {
    const texts = useTexts().fuelRequests;
    const contactSupport = useSupportAction();
    const profile = useProfileQuery();
    const farms = profile.currentData?.farms ?? [];

    if (farms.length === 0) {
        return (
            <QueryPage query={profile}>
                {() => <Placeholder icon="barn" {...texts.noFarms} action={contactSupport} />}
            </QueryPage>
        );
    }
    return <FuelForm farms={farms} />;
}

function FuelForm({farms}: {farms: Farm[]}): ReactElement {
    const texts = useTexts().fuelRequests;
    const formats = useFormats();
    const outlines = useFuelOutlines();
    const navigation = useNavigation();
    const [send] = useRequestFuelMutation();
    const form = useSchemaForm<TypedFuelRequest, NewFuelRequest>(typedFuelRequestSchema, {
        fuelType: 'diesel_s10',
        litres: '',
        mode: 'delivery',
        farmId: farms.length === 1 ? farms[0]?.id : '',
    });
    const fuelType = useField(form.control, 'fuelType');
    const mode = useField(form.control, 'mode');
    const farmId = useField(form.control, 'farmId', texts.farmProblems);
    const farmName = farms.find(farm => farm.id === farmId.value)?.name ?? '';

    return (
        <RequestForm
            form={form}
            fields={['litres', 'farmId']}
            outlineOf={body => outlines.ofDraft({...body, farmName})}
            send={send}
            onSent={props => navigation.finishWith('Operational/FuelRequest/Detail', props)}>
            <SectionTitle title={texts.whichFuel} />
            <Segmented
                label={texts.whichFuel}
                options={FUEL_TYPES.map(value => ({value, label: texts.fuels[value]}))}
                {...fuelType}
            />
            <FormField
                control={form.control}
                name="litres"
                label={texts.litres}
                problemTexts={{tooLarge: texts.overLimit(formats.quantity(MAX_LITRES, 'l'))}}
                inputMode="numeric"
                autoComplete="off"
            />
            <SectionTitle title={texts.whichMode} />
            <Segmented
                label={texts.whichMode}
                options={FUEL_MODES.map(value => ({value, label: texts.modes[value]}))}
                {...mode}
            />
            <SelectField
                label={texts.farm}
                hint={texts.farmHints[mode.value]}
                options={farms.map(farm => ({value: farm.id, label: farm.name, hint: farm.municipality}))}
                {...farmId}
            />
        </RequestForm>
    );
}
