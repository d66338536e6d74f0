export const companionColors = {
  sharp: { backdrop: '#FBE3BE', torso: '#17695F', rays: '#F0913A', head: '#FFC15E' },
  steady: { backdrop: '#DFEEE9', torso: '#3D8479', rays: '#DDA05C', head: '#F7CB84' },
  worn: { backdrop: '#DEDCE6', torso: '#6C7285', rays: '#A2947F', head: '#CDBFA8' },
  new: { backdrop: '#E6E7F6', torso: '#4B52A0', rays: '#E3B678', head: '#F7D9A6' },
};

export const faceColors = {
  line: '#3A2A1E',
  highlight: '#FFFFFF',
  cheek: '#F0785A66',
  eyeShadow: '#8F8197',
};
