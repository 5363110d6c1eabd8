import type * as en from '../en';

export const calendar: typeof en.calendar = {
    title: 'Calendário',
    hint: 'Dias de campo, cursos e assembleias',
    keywords: 'eventos agenda datas reunião assembleia dia de campo curso treinamento palestra feira mês',
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
    thisMonth: 'Mês atual',
    wholeMonth: 'Ver o mês inteiro',
    eventCount: count => (count === 1 ? '1 evento' : `${count} eventos`),
    timing: {today: 'Hoje', past: 'Já passou'},
    none: {title: 'Nenhum evento neste mês', hint: 'Use as setas para ver outros meses.'},
};
