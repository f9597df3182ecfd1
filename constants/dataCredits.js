// The notices are quoted from each source's license, so they are not translated.
const MIT_NOTICE = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.'
].join('\n\n');

const ISC_NOTICE = [
  'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
  'THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.'
].join('\n\n');

const APACHE_NOTICE = [
  'Licensed under the Apache License, Version 2.0 (the "License"); you may not use this file except in compliance with the License. You may obtain a copy of the License at http://www.apache.org/licenses/LICENSE-2.0',
  'Unless required by applicable law or agreed to in writing, software distributed under the License is distributed on an "AS IS" BASIS, WITHOUT WARRANTIES OR CONDITIONS OF ANY KIND, either express or implied. See the License for the specific language governing permissions and limitations under the License.'
].join('\n\n');

/** The notice that must ship with the data, by the `license` of a DATA_CREDITS entry. */
export const LICENSE_NOTICES = { MIT: MIT_NOTICE, ISC: ISC_NOTICE, 'Apache-2.0': APACHE_NOTICE };

/** The sources of the bundled data. `license` and `url` are null for Fandeck's own palettes. */
export const DATA_CREDITS = [
  {
    id: 'starter-kit',
    title: 'Starter Kit',
    credit:
      'Made for Fandeck. These palettes are model-composed and model-labelled: an AI model chose their colors, names and moods.',
    license: null,
    url: null
  },
  {
    id: 'sanzo-wada',
    title: 'Sanzo Wada',
    credit:
      'From A Dictionary of Colour Combinations by Sanzo Wada (1883–1967), published by Seigensha Art. Data compiled by Dain M. Blodorn Kim and corrected by Matt DesLauriers. Copyright (c) 2020 Matt DesLauriers.',
    license: 'MIT',
    url: 'https://github.com/mattdesl/dictionary-of-colour-combinations'
  },
  {
    id: 'colorbrewer',
    title: 'Maps and Charts',
    credit:
      'This product includes color specifications and designs developed by Cynthia Brewer (http://colorbrewer.org/). Copyright (c) 2002 Cynthia Brewer, Mark Harrower, and The Pennsylvania State University.',
    license: 'Apache-2.0',
    url: 'https://colorbrewer2.org/'
  },
  {
    id: 'tailwind',
    title: 'Interface Scales: Tailwind',
    credit: 'The color scales of Tailwind CSS. Copyright (c) Tailwind Labs, Inc.',
    license: 'MIT',
    url: 'https://github.com/tailwindlabs/tailwindcss'
  },
  {
    id: 'material',
    title: 'Interface Scales: Material',
    credit:
      'The color scales of Google’s Material Design, from material-colors. Copyright 2014 Shuhei Kagawa.',
    license: 'ISC',
    url: 'https://github.com/shuhei/material-colors'
  },
  {
    id: 'color-names',
    title: 'Color names',
    credit: 'A selection from color-name-list. Copyright (c) 2017 David Aerne.',
    license: 'MIT',
    url: 'https://github.com/meodai/color-names'
  }
];
