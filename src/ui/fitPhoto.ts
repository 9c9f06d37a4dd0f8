interface Size {
  width: number;
  height: number;
}

/** The largest size with the photo's shape that fits the room. */
export function fitPhoto(photo: Size, room: Size): Size {
  const scale = Math.min(room.width / photo.width, room.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}
