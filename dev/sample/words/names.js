const list = text => text.trim().split(/\s+/);

export const FIRST_NAMES = list(`
  Aarav Abena Adrián Aiko Alba Alex Amara Amir Ana Anders Anika Arjun Astrid Ayla Bao Beatriz Ben
  Bilal Bruno Camille Carmen Chen Chiara Chloé Dara Darius Deniz Diego Dmitri Eamon Efe Elena Eli
  Elif Emeka Emil Esme Farah Felix Femi Finn Freya Gabriel Grace Hana Hassan Hugo Ida Imani Inês
  Iris Isaac Ivan Jamal Jasper Joana Jonas José Julia Kai Kamal Karin Kenji Kiran Kofi Lars Laila
  Leo Lina Linh Lotte Luca Lucía Maeve Malik Marek Marta Mateo Maya Mei Mika Milan Mina Nadia Naomi
  Nia Nico Nils Noah Olga Omar Oscar Paloma Pavel Petra Priya Quinn Rafael Ravi Remy Rohan Rosa
  Ruth Sana Sasha Selin Simon Sofia Søren Tariq Tess Thandi Tomás Uma Vera Viktor Wei Yara Yuki
  Yusuf Zainab Zoë`);

export const LAST_NAMES = list(`
  Abara Acosta Adeyemi Ahmed Almeida Andersen Arslan Baker Banerjee Becker Bello Berg Bianchi
  Boateng Byrne Campos Carter Castillo Chandra Choi Clarke Cohen Costa Dahl Demir Desai Diallo
  Dubois Duarte Eriksen Evans Farouk Ferrari Fischer Flores Fontaine Fraser García Greene Gupta
  Hale Hansen Hayashi Holm Horvat Huang Ibrahim Ito Iyer Jansen Joshi Kamau Kaplan Kaya Keller Khan
  Kowalski Laine Larsen Laurent Lee Levy Lim Lopes Marsh Mehta Mendes Mensah Meyer Molnár Moreau
  Mori Müller Murphy Nair Nakamura Navarro Ndlovu Nguyen Novak O'Neill Okoye Ortiz Osei Park Patel
  Pereira Petrov Pham Popescu Price Rahman Rao Reyes Ricci Rossi Said Santos Schmid Shah Silva
  Singh Sousa Stein Suzuki Tan Torres Tran Varga Vega Visser Walsh Wang Weber Wong Yilmaz Young
  Zhang`);

/** The second halves of product names, some with the icon that pictures them. */
export const NAME_ENDINGS = list(`
  leaf:leaf ly owl:owl wise pine:pine-tree kit tide:waves base wren:bird mate bee:bee pad
  hare:rabbit loom duck:duck nest cat:cat yard hound:dog works fin:fish smith panda:panda lane
  koala:koala craft pony:horse port moth:butterfly deck cactus:cactus bay bloom:flower well
  tulip:flower-tulip hub clover:clover jar sprout:sprout mill seed:seed way oak:tree field
  palm:palm-tree den maple:leaf-maple bench barley:barley room lotus:spa side reed:grass path
  cherry:fruit-cherries spot pear:fruit-pear lab lime:fruit-citrus cove pepper:chili-mild shed
  anchor:anchor point sail:sail-boat haven beacon:lighthouse loft north:compass wing kite:kite
  pilot balloon:airballoon keeper rocket:rocket scout orbit:orbit buddy scope:telescope sense
  star:star-four-points light moon:moon-waning-crescent stone sun:white-balance-sunny brook
  dawn:weather-sunset grove wind:weather-windy dale ember:fire wick camp:campfire mint drop:water
  sage frost:snowflake moss bolt:lightning-bolt fox peak:terrain otter isle:island pebble
  bridge:bridge slate fort:castle patch tent:tent line barn:barn box hive:beehive-outline folk
  comb:hexagon-multiple guild bell:bell club lamp:lamp post lantern:coach-lamp able forge:anvil
  ful magnet:magnet loop plume:feather spring gem:diamond-stone trove crown:crown harbor cube:cube
  meadow layer:layers cabin knight:chess-knight corner rook:chess-rook circle ladder:ladder thread
  pillar:pillar knot gate:gate crew basket:basket pal prism:triangle dash radar:radar hop
  wave:sine-wave snap glint:shimmer zip spark:creation pop atom:atom bright kettle:kettle swift
  bean:coffee neat arrow:bow-arrow ready ferry:ferry trail comet:meteor nova bow:looks vista
  helm:ship-wheel garden finch lark fern cedar`).map(entry => entry.split(':'));

export const CITIES = list(`
  Accra Amsterdam Auckland Austin Bangalore Berlin Bogotá Bristol Copenhagen Dublin Hanoi Helsinki
  Istanbul Kraków Kyoto Lagos Leeds Lisbon Lyon Melbourne Montréal Nairobi Oslo Portland Porto Pune
  Seoul Taipei Tallinn Toronto Valencia Vienna`);
