import { z } from 'zod';
import type { Sample } from '../ingest/readings';
import { timeIn } from '../localTime';
import { jsonOf } from '../reply';
import { whereBothReport, wideRow } from '../samples';
import { SNAPSHOT_PACE, type GridSource } from '../source';

export const cammesa: GridSource = {
  id: 'cammesa',
  name: 'CAMMESA',
  credit: 'Compañía Administradora del Mercado Mayorista Eléctrico (CAMMESA)',
  ...SNAPSHOT_PACE,
  hasSpotReadings: true,
  feeds: [{ countryCode: 'ARG' }],
  fuels: {
    termico: 'thermal',
    nuclear: 'nuclear',
    hidraulico: 'hydro',
    hidraulica: 'hydro',
    eolica: 'wind',
    fotovoltaica: 'solar',
    biocombustible: 'biomass',
    // The second reply breaks this down.
    renovable: null,
    sumTotal: null,
    cubrimientoDem: null,
  },
  async read({ request, nowMs, timeZone }) {
    const readRows = async (url: string, timeKey: string): Promise<Sample[]> =>
      jsonOf(await request(url), z.array(wideRow(timeKey, timeZone))).flat();
    const today = timeIn(timeZone, nowMs).toFormat('dd-MM-yyyy');
    return whereBothReport(
      await readRows(
        'https://api.cammesa.com/demanda-svc/generacion/ObtieneGeneracioEnergiaPorRegion?id_region=1002',
        'fecha',
      ),
      await readRows(
        `https://cdsrenovables.cammesa.com/exhisto/RenovablesService/GetChartTotalTRDataSource/?desde=${today}&hasta=${today}`,
        'momento',
      ),
    );
  },
};
