import type { NewPage, SiteImage } from '@/core/api';

/** What differs between the two demo estates. */
export const REGIONS = {
  douro: {
    location: 'above the Douro',
    soil: 'schist',
    grapes: ['Touriga Nacional', 'Tinta Roriz', 'Viosinho'],
    currencySymbol: '€',
    phone: '+351 254 000 111',
    address: 'Estrada do Vale 12\n5085-034 Pinhão, Portugal',
  },
  mendoza: {
    location: 'in the Uco Valley',
    soil: 'stone',
    grapes: ['Malbec', 'Cabernet Franc', 'Chardonnay'],
    currencySymbol: 'US$',
    phone: '+54 2622 000 111',
    address: 'Ruta Provincial 92, km 12\nM5565 Vista Flores, Mendoza, Argentina',
  },
};

export function buildPages(
  { location, soil, grapes, currencySymbol }: (typeof REGIONS)['douro'],
  images: Record<'evening' | 'autumn' | 'spring', SiteImage>,
) {
  const wineTable = `| Wine | Grape | Price |
| --- | --- | --: |
| **Reserva** | ${grapes[0]} | ${currencySymbol}24 |
| **Old Vines** | ${grapes[1]} | ${currencySymbol}48 |
| **Estate White** | ${grapes[2]} | ${currencySymbol}16 |`;

  return {
    home: {
      title: `Wines of ${soil} and sun`,
      slug: 'home',
      description: `A family estate ${location}, farming the same hillside since 1921.`,
      coverImageId: images.evening.id,
      bodyMd: `## Four generations, one hillside

Our great-grandmother planted the first rows by hand. We still pick **every bunch ourselves** and bottle only what the year gives us. Read [our story](/about).

[Book a tasting](/visit) [See the wines](/wines)

![The vineyard in spring](${images.spring.path})
![The vineyard after harvest](${images.autumn.path})

## This year’s release

${wineTable}

> The vineyard does the work. Our job is to arrive on the right morning.`,
    },
    wines: {
      title: 'Our wines',
      slug: 'wines',
      description: 'Three wines, all from our own vines.',
      coverImageId: images.autumn.id,
      bodyMd: `${wineTable}

## How to order

We deliver with our own trucks, in cases of six. Restaurants and shops can ask for the trade list.

[Write to us](orders@winery.example)`,
    },
    about: {
      title: 'Our story',
      slug: 'about',
      description: 'A century on one hillside.',
      bodyMd: `For sixty years we sold our grapes to the big houses. In 1983 we kept one barrel back, and we have not sold a bunch since.

## How we farm

- Cover crops between every row
- Soil probes decide when we water
- Every lot is traced from plot to bottle`,
    },
    visit: {
      title: 'Visit us',
      slug: 'visit',
      description: 'Walk the rows, see the cellar and taste three wines.',
      coverImageId: images.spring.id,
      bodyMd: `## Tastings

Tuesday to Saturday, at **10:00** and **15:00**. A visit takes about 90 minutes.

1. A walk through the oldest plot
2. The cellar and the barrel room
3. Three wines on the terrace

[Book by e-mail](visits@winery.example)`,
    },
    privacy: {
      title: 'Privacy',
      slug: 'privacy',
      bodyMd:
        'This website sets no cookies. When you write to us, we use your address only to reply.',
    },
    harvest: {
      title: 'Harvest weekend',
      slug: 'harvest-weekend',
      bodyMd: `## Pick with us

Join the crew for a morning, then stay for lunch under the *old walnut tree*.

- Boots and a hat are all you need
- Children are welcome`,
    },
    club: {
      title: 'Wine club',
      slug: 'wine-club',
      bodyMd: 'Six bottles, twice a year, before anyone else can buy them.',
    },
  } satisfies Record<string, NewPage>;
}
