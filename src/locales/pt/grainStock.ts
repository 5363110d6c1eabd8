import type * as en from '../en';

export const grainStock: typeof en.grainStock = {
    title: 'Estoque de grãos',
    hint: 'Toneladas armazenadas por safra',
    keywords: 'silo armazém depósito saldo a fixar toneladas sacas soja milho trigo cevada produção',
    none: {title: 'Nenhum grão armazenado', hint: 'Seus grãos aparecem aqui quando a cooperativa registra o depósito.'},
    totalStored: 'Total armazenado',
    ofBagSize: (bags, size) => `${bags} de ${size}`,
    harvest: year => `Safra ${year}`,
    forSale: quantity => `${quantity} para venda`,
    notForSale: 'Nada para venda',
};
