export const legal = {
  title: 'Terms and privacy',
  terms: {
    title: 'Terms',
    clauses: {
      account: {
        heading: 'Your account',
        body: 'Anyone can plan a journey and see departures. Buying tickets, renting bikes and paying for parking need an account. Keep your password and your e-mail to yourself: either one opens the account.',
      },
      tickets: {
        heading: 'Tickets',
        body: 'A ticket starts when its payment is confirmed, so buy it before you board. Show it in the app when an inspector asks. A screenshot is not a ticket, and keeping your phone charged is up to you.',
      },
      subscriptions: {
        heading: 'Subscriptions',
        body: 'A subscription renews on its last day unless you cancel renewal. We e-mail you before a price rises. If a renewal payment fails, the subscription works for 3 more days and then ends.',
      },
      parking: {
        heading: 'Parking',
        body: 'A payment covers only the plate, zone and time that you confirmed, and does not reserve a space. Street signs come before the app. Where a zone bills by the minute, stopping early refunds the unused time.',
      },
      bikes: {
        heading: 'Bikes',
        body: 'A ride costs the unlock fee plus each started minute, at the prices shown before you unlock. It runs until the bike is returned to a station, and is then charged to your card. While a ride is unpaid you cannot unlock another bike.',
      },
      payments: {
        heading: 'Payments',
        body: 'Prices are in RON and include VAT. Every payment has a receipt in the app. A refund goes back to the card that paid.',
      },
      information: {
        heading: 'Times and routes',
        body: "Departures, routes and bike counts come from the operators' data and are estimates. Leave some time to spare when it matters.",
      },
    },
  },
  privacy: {
    title: 'Privacy',
    clauses: {
      data: {
        heading: 'What we keep',
        body: 'Your name, e-mail and, if you give it, your phone number; your vehicles and favourite stops; and your tickets, parking, rides and orders. We use them to provide what you buy and to keep our accounts. We do not sell them or use them for advertising.',
      },
      cards: {
        heading: 'Cards',
        body: "You type your card into the payment processor's own form. We keep its brand, last four digits and expiry date, never its full number.",
      },
      location: {
        heading: 'Location and camera',
        body: 'Your location is used only while the app is open, to find stops, routes, bikes and parking zones. We keep no trail of it. Home, Work and recent searches stay on your phone. The camera only reads the code on a bike.',
      },
      recipients: {
        heading: 'Who else sees what',
        body: "The payment processor handles your payments. Parking wardens can check whether a plate has paid. Neither a ticket's QR code nor the bike operator gets your name. The map is drawn by Apple on iPhone and by Google on Android.",
      },
      deletion: {
        heading: 'Deleting your data',
        body: 'Choose Delete my data in Account. We erase your data within 30 days. Orders stay for accounting, with no link to you.',
      },
      rights: {
        heading: 'Your rights',
        body: 'You can correct your details in Profile. For a copy of your data, or to object to its use, write to the seller named on your receipts. You can also complain to ANSPDCP, the Romanian data protection authority.',
      },
    },
  },
  attribution: {
    title: 'Data sources',
    introduction:
      "Timetables come from the city's transport operators. Streets, paths and places come from the people who map OpenStreetMap.",
    cityData: 'Data for {{city}}',
    licences: 'Licences',
  },
} as const;
