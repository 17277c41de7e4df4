def assert_error(response, status_code, code):
    assert (response.status_code, response.json().get("code")) == (status_code, code), response.text


def assert_invalid_field(response, field_name):
    assert response.status_code == 422, response.text
    assert list(response.json()["fields"]) == [field_name]
