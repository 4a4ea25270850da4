-- A driver and a rider with one ended ride, in the schema of revision 0006.
-- To keep the references short, rows in different tables share IDs.
INSERT INTO users (id, auth_subject, email, locale, first_name, seats, fuel_price_per_gal, created_at)
VALUES (gen_random_uuid(), 'driver', 'marisol@example.org', 'es', 'Marisol', 3, 4.80, now()),
       (gen_random_uuid(), 'rider', 'jordan@example.org', 'en', 'Jordan', NULL, 4.80, now());

INSERT INTO auth_sessions (id, user_id, created_at) SELECT id, id, now() FROM users;

INSERT INTO device_tokens (token, user_id, auth_session_id, platform, updated_at)
SELECT id, id, id, 'ios', now() FROM users;

INSERT INTO notification_prefs (user_id, type, enabled) SELECT id, 'match', false FROM users;

INSERT INTO notifications (id, user_id, kind, type, ride_count, created_at, expires_at)
SELECT id, id, 'match_found', 'match', 1, now(), now() FROM users;

INSERT INTO trips (
    id, owner_id, role, origin_label, origin_area, origin_lat, origin_lng,
    dest_label, dest_area, dest_lat, dest_lng, route_key, start_minute, end_minute, day_mask,
    seats_total, distance_miles, status, created_at
)
SELECT id, id, auth_subject, '5420 York Blvd', 'Highland Park', 34.119, -118.197,
       '2425 Olympic Blvd', 'Santa Monica', 34.029, -118.471, 1, 420, 450, 62,
       seats, 10, 'open', now()
FROM users;

INSERT INTO trip_occurrences (trip_id, ride_date, seats_total, seats_booked, has_departed, is_cancelled)
SELECT id, '2027-01-11', 3, 1, true, false FROM trips WHERE role = 'driver';

INSERT INTO ride_requests (
    id, from_user_id, to_user_id, from_trip_id, to_trip_id, from_role, origin_area, dest_area,
    meet_label, meet_lat, meet_lng, meet_minute, note, ride_dates, driver_start_minute,
    status, created_at, expires_at
)
SELECT rider.id, rider.id, driver.id, rider.id, driver.id, 'rider', 'Highland Park', 'Santa Monica',
       'York Blvd & Avenue 50', 34.1213, -118.2065, 430, 'Hola', '{2027-01-11}', 420,
       'accepted', now(), now()
FROM trips AS rider, trips AS driver WHERE rider.role = 'rider' AND driver.role = 'driver';

INSERT INTO rides (
    id, request_id, driver_id, rider_id, driver_trip_id, rider_trip_id, ride_date, rider_date,
    origin_area, dest_area, meet_label, meet_lat, meet_lng, meet_at, arrive_at, window_end_at,
    state, distance_miles, mpg, fuel_price_per_gal, rider_count, cost_total, share_each
)
SELECT id, id, to_user_id, from_user_id, to_trip_id, from_trip_id, ride_dates[1], ride_dates[1],
       origin_area, dest_area, meet_label, meet_lat, meet_lng, now(), now(), now(),
       'ended', 10, 25, 4.80, 1, 2.92, 1.46
FROM ride_requests;

INSERT INTO messages (id, request_id, sequence, sender_id, recipient_id, body, sent_at, is_read)
SELECT id, id, 1, from_user_id, to_user_id, 'I’m at the corner', now(), true FROM ride_requests;

INSERT INTO driver_locations (ride_id, lat, lng, initial_distance_miles, updated_at)
SELECT id, meet_lat, meet_lng, 1, now() FROM rides;

INSERT INTO match_scans (trip_id) SELECT id FROM trips;

INSERT INTO notified_matches (driver_trip_id, rider_trip_id)
SELECT driver_trip_id, rider_trip_id FROM rides;

INSERT INTO notification_receipts (notification_id, auth_session_id) SELECT id, id FROM users;

INSERT INTO sign_in_codes (lookup_hash, code_hash, failed_attempt_count, expires_at)
VALUES ('lookup-hash', 'code-hash', 0, now());

INSERT INTO authorization_codes (code_hash, user_id, redirect_uri, nonce, code_challenge, created_at)
SELECT id, id, 'esquina://callback', 'nonce', 'challenge', now() FROM users;

-- The gazetteer.
INSERT INTO places VALUES (1, 'neighborhood', 'Highland Park', 34.119, -118.197, 1);
INSERT INTO place_names VALUES ('highland park', 1, 'highland park');
INSERT INTO area_points VALUES ('Highland Park', 34.119, -118.197);
INSERT INTO streets VALUES (1, 'York Blvd', 'York', 'york', NULL, 'blvd', true),
                           (2, 'Avenue 50', 'Avenue 50', 'avenue 50', NULL, NULL, true);
INSERT INTO street_sections VALUES (1, 'Highland Park', 34.119, -118.197, 1);
INSERT INTO street_segments VALUES (1, 5400, 5499, '90042', 'wzfoEfjlpUaInpA');
INSERT INTO intersections VALUES (1, 2, 34.1213, -118.2065, true, true);
