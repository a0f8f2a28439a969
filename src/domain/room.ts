export interface Room {
  serverRoomId: string;
  name: string;
  building: string | null;
  computerCount: number;
}

export interface RoomList {
  rooms: Room[];
  /** Epoch milliseconds. */
  fetchedAt: number;
}
