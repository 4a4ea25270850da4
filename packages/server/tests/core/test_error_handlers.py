def test_unknown_route_returns_the_error_body_in_the_requested_language(client):
    response = client.get("/unknown", headers={"Accept-Language": "es-US"})

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "message": "No encontramos lo que buscas.",
        "field": None,
    }
