export const artworkColors = {
  phoneBody: '#12161F',
  phoneEdge: '#F4F0E8',
  panel: '#2A3140',
  line: '#FFFDF9',
  sunlight: '#FFCF8B',
  teal: '#7ACBBB',
  shadow: '#00000038',
  appIcons: ['#E9825A', '#A9B0F0', '#FFCF8B', '#7ACBBB', '#C987B9'],
};
