import {FUEL_NAMES} from '../../../domain/fuelRequests';
import type * as en from '../en';

const IF_NOT_RIGHT = 'Se não foi isso que você recebeu, fale com a cooperativa.';

export const fuelRequests: typeof en.fuelRequests = {
    title: 'Pedido de combustível',
    hint: 'Entrega na propriedade ou retirada',
    keywords: 'diesel s10 s500 gasolina óleo litros tanque abastecer abastecimento solicitação requisição posto',
    formTitle: 'Pedir combustível',
    none: {title: 'Nenhum pedido de combustível', hint: 'Peça diesel ou gasolina e acompanhe o pedido aqui.'},
    noFarms: {
        title: 'Nenhuma propriedade no seu cadastro',
        hint: 'O combustível é pedido para uma propriedade. Peça à cooperativa que cadastre a sua.',
    },
    whichFuel: 'Qual combustível?',
    fuels: FUEL_NAMES.pt,
    litres: 'Litros',
    overLimit: limit => `Peça no máximo ${limit}`,
    whichMode: 'Entrega ou retirada?',
    mode: 'Modalidade',
    modes: {delivery: 'Entrega', pickup: 'Retirada'},
    farm: 'Propriedade',
    farmHints: {
        delivery: 'A cooperativa leva o combustível até esta propriedade',
        pickup: 'Você retira o combustível na cooperativa, para esta propriedade',
    },
    farmProblems: {
        required: 'Escolha uma propriedade',
        unknownFarm: 'Essa propriedade não está no seu cadastro. Escolha outra.',
    },
    statuses: {
        submitted: {label: 'Enviado', outlook: 'Avisaremos quando a cooperativa agendar.'},
        scheduled: {label: 'Agendado', outlook: 'Para alterar ou cancelar, fale com a cooperativa.'},
        delivered: {label: 'Entregue', outlook: IF_NOT_RIGHT},
        collected: {label: 'Retirado', outlook: IF_NOT_RIGHT},
        cancelled: {label: 'Cancelado', outlook: 'Se ainda precisar do combustível, faça outro pedido.'},
    },
};
