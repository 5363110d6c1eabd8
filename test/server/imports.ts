import Papa from 'papaparse';

/** Posts a file as the office. `file` is its text, its bytes, or a list of rows keyed by column name. */
export function importFile(cooperative, kind, file, query = {}) {
    const body = Array.isArray(file) ? Papa.unparse(file, {delimiter: ';'}) : file;
    return cooperative.office.post(`/admin/imports/${kind}`).query(query).type('text/csv').send(body);
}

/** Sends a members file of one row: the member as they are, apart from `cells`. */
export function importMember(cooperative, {registration, taxIdType, taxId, name}, cells = {}) {
    return importFile(cooperative, 'members', [{registration, tax_id_type: taxIdType, tax_id: taxId, name, ...cells}]);
}
