import {type ReactElement, useState} from 'react';
import {ChipRow} from '../../../components/Chip';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {SectionTitle} from '../../../components/SectionTitle';
import {SelectChip} from '../../../components/SelectChip';
import {useTexts} from '../../../hooks/useTexts';
import {useSurplusReportsQuery} from '../../../store/endpoints/surplus';
import {ActivityBars} from './ActivityBars';
import {ExportPdfButton} from './ExportPdfButton';
import {SurplusTotal} from './SurplusTotal';

export function SurplusScreen(): ReactElement {
    const texts = useTexts().surplus;
    const [chosenYear, setChosenYear] = useState<number>();
    const query = useSurplusReportsQuery();
    const reports = query.currentData?.items ?? [];
    const report = reports.find(({year}) => year === chosenYear) ?? reports[0];
    const years = reports.map(({year}) => ({value: year, label: String(year)}));

    return (
        <QueryPage query={query} action={report && <ExportPdfButton key={report.year} year={report.year} />}>
            {() =>
                report ? (
                    <>
                        <ChipRow>
                            <SelectChip
                                label={texts.year}
                                options={years}
                                value={report.year}
                                onChange={setChosenYear}
                            />
                        </ChipRow>
                        <SurplusTotal report={report} />
                        <SectionTitle title={texts.byActivity} />
                        <ActivityBars lines={report.lines} />
                    </>
                ) : (
                    <Placeholder icon="chart-pie" {...texts.none} />
                )
            }
        </QueryPage>
    );
}
